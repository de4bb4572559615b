import {
  isCallsignPattern,
  isUsCallsign,
  normalizeCallsignText,
  validateCallsignInput,
  validateCallsignPattern,
  type LookupMode,
} from '@callsign-lookup/core';
import { Button } from '../../ui/Button';
import { AccentProvider } from '../../ui/tone';
import { VFO_LABELS } from '../station/lookupMessages';
import { usePreloadOnPress, usePreloadOnTyping } from '../station/useStationPreload';
import { PatternMatches } from './PatternMatches';
import { Suggestions } from './Suggestions';

/** Two to six characters that can start a US callsign. Other text has no suggestions, so it sends no request. */
const SUGGESTION_PREFIX = /^[AKNW](?:[A-Z]|[A-Z]?\d[A-Z]{0,3})$/;

interface LiveResultsProps {
  text: string;
  mode: LookupMode;
  onModeChange: (mode: LookupMode) => void;
  /** Looks up `callsign` in the selected VFO. */
  onLookUp: (callsign: string) => void;
  /** Selects VFO B and looks up the field's text. */
  onSubmitInDx: () => void;
}

/** Renders the suggestions, the wildcard matches or the button to the other VFO for the unsubmitted `text`. */
export function LiveResults({ text, mode, onModeChange, onLookUp, onSubmitInDx }: LiveResultsProps) {
  usePreloadOnTyping(text, mode);
  const dxPreloadProps = usePreloadOnPress(text, 'DX');

  if (isCallsignPattern(text)) {
    const validation = validateCallsignPattern(text);
    if (!validation.isValid) return null;
    if (mode === 'US') return <PatternMatches pattern={validation.pattern} />;
    return <Button label="Match US licenses in VFO A" onPress={() => onModeChange('US')} />;
  }
  if (mode === 'DX') return null;

  const validation = validateCallsignInput(text);
  if (validation.isValid && !isUsCallsign(validation.parsed.callsign)) {
    return (
      <AccentProvider mode="DX">
        <Button
          variant="primary"
          label={`Look up in ${VFO_LABELS.DX}`}
          {...dxPreloadProps}
          onPress={onSubmitInDx}
        />
      </AccentProvider>
    );
  }
  const prefix = normalizeCallsignText(text);
  return SUGGESTION_PREFIX.test(prefix) ? <Suggestions prefix={prefix} onSelect={onLookUp} /> : null;
}
