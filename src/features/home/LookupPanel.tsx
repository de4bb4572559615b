import {
  isCallsignPattern,
  validateCallsignInput,
  validateCallsignPattern,
  type LookupMode,
} from '@callsign-lookup/core';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDeviceStore, useSetting } from '../../store/hooks';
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
export function LookupPanel() {
  const navigation = useAppNavigation();
  const { settings } = useDeviceStore();
  const mode = useSetting('lastVfo');
  const [text, setText] = useState('');
  // `text` is outdated until the transition of a keystroke commits.
  const latestText = useRef(text);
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

  const changeText = useCallback((newText: string) => {
    latestText.current = newText;
    setText(newText);
    setError(null);
  }, []);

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

  function submitTextInDx() {
    selectMode('DX');
    submitText(latestText.current);
  }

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
            onFocus={() => setHasBeenFocused(true)}
          />
          <View style={hasReadout ? styles.readout : layout.hidden}>{hasReadout && readout}</View>
        </View>
        {error !== null && <InputCorrections text={text} onSelect={lookUpCallsign} />}
        <LiveResults
          text={text}
          mode={mode}
          onModeChange={selectMode}
          onLookUp={lookUpCallsign}
          onSubmitInDx={submitTextInDx}
        />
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
