import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { ThemeScope } from '../../context/ThemeContext';
import { useDraftPhotoSource, useUploadProgress } from '../../hooks/useExpenseDrafts';
import type { ExpenseDraft } from '../../services/expenses/draftStore';
import { ExpensePhoto } from './ExpensePhoto';

interface DraftPhotoProps {
  draft: ExpenseDraft;
  isReading: boolean;
  onRetake?(): void;
}

export function DraftPhoto({ draft, isReading, onRetake }: DraftPhotoProps): ReactElement {
  const source = useDraftPhotoSource(draft);
  const uploadProgress = useUploadProgress(draft);
  const isUploading = uploadProgress !== undefined;

  return (
    <View className="max-h-72 min-h-36 grow">
      <ExpensePhoto source={source} className="grow" />
      {(isUploading || isReading) && (
        <ThemeScope scheme="dark" className="absolute inset-x-3 bottom-3">
          <View className="gap-1.5 rounded-tile bg-background px-3 py-2.5">
            <Text variant="captionStrong">
              {isUploading ? `Uploading photo ${Math.round(uploadProgress * 100)}%` : 'Reading the bill…'}
            </Text>
            {isUploading && <ProgressBar label="Photo upload" progress={uploadProgress} />}
          </View>
        </ThemeScope>
      )}
      {onRetake && (
        <Button
          label="Retake"
          icon="camera"
          variant="secondary"
          isCompact
          onPress={onRetake}
          className="absolute left-2 top-2"
        />
      )}
    </View>
  );
}
