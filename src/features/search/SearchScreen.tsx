import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { HiddenWhileCompact, TabScreen } from '../../ui/TabScreen';
import { spacing } from '../../ui/tokens';
import { VanityPanel } from '../vanity/VanityPanel';
import { AdvancedSearchPanel } from './AdvancedSearchPanel';

const PANELS = [
  {
    value: 'advanced',
    label: 'Advanced',
    accessibleLabel: 'Advanced Search',
    element: <AdvancedSearchPanel />,
  },
  { value: 'vanity', label: 'Vanity', accessibleLabel: 'Vanity Check', element: <VanityPanel /> },
] as const;

type PanelName = (typeof PANELS)[number]['value'];

/** A panel mounts when it is first selected and then stays mounted, so that it keeps its input and results. */
export function SearchScreen() {
  const [selectedPanel, setSelectedPanel] = useState<PanelName>('advanced');
  const [mountedPanels, setMountedPanels] = useState<PanelName[]>([selectedPanel]);

  function selectPanel(panel: PanelName) {
    Keyboard.dismiss();
    setSelectedPanel(panel);
    if (!mountedPanels.includes(panel)) setMountedPanels([...mountedPanels, panel]);
  }

  return (
    <TabScreen title="Search">
      <HiddenWhileCompact>
        <View style={[layout.contentColumn, styles.selector]}>
          <SegmentedControl
            label="Kind of search"
            options={PANELS}
            value={selectedPanel}
            onChange={selectPanel}
          />
        </View>
      </HiddenWhileCompact>
      {PANELS.map(({ value, element }) => (
        <View key={value} style={value === selectedPanel ? layout.fill : layout.hidden}>
          {mountedPanels.includes(value) && element}
        </View>
      ))}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ selector: { paddingBottom: spacing.sm } });
