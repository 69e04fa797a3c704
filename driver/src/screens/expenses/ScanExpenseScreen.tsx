import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { Prompt } from '../../components/Prompt';
import { Screen } from '../../components/Screen';
import { useOpenDraft } from '../../hooks/useExpenseDrafts';
import type { RootScreenProps } from '../../navigation/types';
import { ExpenseCamera } from './ExpenseCamera';
import { ExpenseForm } from './ExpenseForm';

export function ScanExpenseScreen({ navigation, route }: RootScreenProps<'ScanExpense'>): ReactElement {
  const draft = useOpenDraft(route.params.draftId);
  const [isRetaking, setIsRetaking] = useState(false);
  const closeCamera = (): void => setIsRetaking(false);
  usePreventRemove(isRetaking, closeCamera);

  if (!draft) return <DraftSentState onDone={navigation.popToTop} />;

  const isCameraOpen = isRetaking || (draft.photoFileName === null && draft.photoUrl === null);
  return (
    <Screen isDark={isCameraOpen}>
      {isCameraOpen ? (
        <ExpenseCamera draftId={draft.id} onPhotoStored={closeCamera} />
      ) : (
        <ExpenseForm
          draft={draft}
          onRetake={() => setIsRetaking(true)}
          onClose={draft.isEdit ? navigation.goBack : navigation.popToTop}
        />
      )}
    </Screen>
  );
}

/** The draft was sent in the background at the moment that the driver opened it. */
function DraftSentState({ onDone }: { onDone(): void }): ReactElement {
  return (
    <Screen>
      <StackHeader title="Scan bill" />
      <Prompt icon="checkmark" title="Bill submitted" message="This bill has just reached the office.">
        <Button label="Back to Bills" onPress={onDone} />
      </Prompt>
    </Screen>
  );
}
