import { useDeviceStore, useSetting } from '../../store/hooks';
import { GridField } from './GridField';

export function MyGridSetting({ autoFocus }: { autoFocus?: boolean }) {
  const { settings } = useDeviceStore();
  const myGrid = useSetting('myGrid');
  const explanation =
    myGrid === null
      ? 'For a remote station, or if you keep location off: type a grid like FN31pr to measure from there.'
      : `Measuring from ${myGrid}. Clear it to use this phone's position.`;
  return (
    <GridField
      label="My grid square"
      hint={`${explanation} It is never sent or shared.`}
      autoFocus={autoFocus}
      grid={myGrid}
      onChange={(grid) => settings.update({ myGrid: grid })}
    />
  );
}
