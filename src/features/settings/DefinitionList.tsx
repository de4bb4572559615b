import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Dialog } from '../../ui/Dialog';
import { LinkRow } from '../../ui/LinkRow';

interface DefinitionListProps {
  textsByTitle: Record<string, string>;
}

export function DefinitionList({ textsByTitle }: DefinitionListProps) {
  return Object.entries(textsByTitle).map(([title, text]) => (
    <View key={title} accessible>
      <AppText>{title}</AppText>
      <AppText variant="small" tone="secondary">
        {text}
      </AppText>
    </View>
  ));
}

/** A row that opens a `DefinitionList` in a dialog. */
export function DefinitionListLink({ title, textsByTitle }: DefinitionListProps & { title: string }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <LinkRow title={title} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <Dialog title={title} onClose={() => setIsDialogOpen(false)}>
          <DefinitionList textsByTitle={textsByTitle} />
        </Dialog>
      )}
    </>
  );
}
