import { useState } from 'react';
import { useDeviceStore } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

export function ClearHistoryButton() {
  const { history } = useDeviceStore();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  return (
    <>
      <Button variant="plain" label="Clear all" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog title="Clear all history?" onClose={closeDialog}>
          <AppText tone="secondary">This cannot be undone. Your favorites are kept.</AppText>
          <Button
            variant="destructive"
            label="Clear history"
            onPress={() => {
              closeDialog();
              history.clear();
            }}
          />
          <Button label="Cancel" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
