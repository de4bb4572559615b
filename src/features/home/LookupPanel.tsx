import {
  isCallsignPattern,
  validateCallsignInput,
  validateCallsignPattern,
  type LookupMode,
} from '@callsign-lookup/core';
import { startTransition, useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useDeviceStore, useSetting } from '../../store/hooks';
import { Deferred } from '../../ui/Deferred';
import { layout } from '../../ui/layout';
import { scheduleAfterPaint } from '../../ui/scheduleAfterPaint';
import { BORDER_RADIUS, colors, spacing } from '../../ui/tokens';
import { AccentProvider } from '../../ui/tone';
import { useAppNavigation } from '../routes';
import { InputCorrections } from './InputCorrections';
import { LiveResults } from './LiveResults';
import { LookupField } from './LookupField';
import { FieldHint, PrefixReadout } from './PrefixReadout';
import { VfoControl } from './VfoControl';

const HINTS: Record<LookupMode, string> = {
  US: 'Missed part of a call? Use ? for one character, * for several: K1?BC',
  DX: 'Any call in the world. Its country and zones show even offline.',
};

/** Holds the typed text, so that a keystroke renders nothing else on Home. */
export function LookupPanel({ onFocusChange }: { onFocusChange: (isFocused: boolean) => void }) {
  const navigation = useAppNavigation();
  const { settings } = useDeviceStore();
  const mode = useSetting('lastVfo');
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  // The readout loads the country table, so it mounts after launch and before the first keystroke.
  const [hasBeenFocused, setHasBeenFocused] = useState(false);

  const selectMode = useCallback(
    (lastVfo: LookupMode) => {
      settings.update({ lastVfo });
      setError(null);
    },
    [settings],
  );

  const changeText = useLatestCallback((newText: string) => {
    setText(newText);
    if (error !== null) startTransition(() => setError(null));
  });

  const lookUpCallsign = useCallback(
    (callsign: string) => {
      navigation.navigate('Station', { callsign, mode: settings.get('lastVfo') });
      scheduleAfterPaint(() => {
        Keyboard.dismiss();
        changeText('');
      });
    },
    [changeText, navigation, settings],
  );

  function changeFocus(isFocused: boolean) {
    if (isFocused) setHasBeenFocused(true);
    onFocusChange(isFocused);
  }

  const submitText = useCallback(
    (submittedText: string) => {
      const isPattern = mode === 'US' && isCallsignPattern(submittedText);
      const validation = (isPattern ? validateCallsignPattern : validateCallsignInput)(submittedText);
      if (!validation.isValid) setError(validation.message);
      else if ('parsed' in validation) lookUpCallsign(validation.parsed.callsign);
      else Keyboard.dismiss();
    },
    [lookUpCallsign, mode],
  );

  const submitTextInDx = useLatestCallback(() => {
    selectMode('DX');
    submitText(text);
  });

  const hasReadout = error === null && !isCallsignPattern(text);
  const readout =
    hasBeenFocused || text !== '' ? (
      <PrefixReadout text={text} hint={HINTS[mode]} />
    ) : (
      <FieldHint text={HINTS[mode]} />
    );
  return (
    <AccentProvider mode={mode}>
      <View style={styles.panel}>
        <VfoControl value={mode} onChange={selectMode} />
        <View style={error === null && styles.display}>
          <LookupField
            text={text}
            error={error}
            onChangeText={changeText}
            onSubmit={submitText}
            onFocusChange={changeFocus}
          />
          <View style={hasReadout ? styles.readout : layout.hidden}>
            <Deferred>{hasReadout && readout}</Deferred>
          </View>
        </View>
        {error !== null && <InputCorrections text={text} onSelect={lookUpCallsign} />}
        <Deferred>
          <LiveResults
            text={text}
            mode={mode}
            onModeChange={selectMode}
            onLookUp={lookUpCallsign}
            onSubmitInDx={submitTextInDx}
          />
        </Deferred>
      </View>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  display: { backgroundColor: colors.raised, borderRadius: BORDER_RADIUS },
  // The minimum is the height of a prefix answer, so that nothing below moves when one replaces the hint.
  readout: { minHeight: 68, justifyContent: 'center', marginHorizontal: spacing.md, paddingVertical: 6 },
});
