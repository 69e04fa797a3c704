import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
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
    <View>
      <ExpensePhoto source={source} className="h-40" />
      {(isUploading || isReading) && (
        <View className="absolute left-3 top-3 gap-1.5 rounded-tile bg-surface px-3 py-2">
          <Text variant="chip">
            {isUploading ? `Uploading photo ${Math.round(uploadProgress * 100)}%` : 'Reading the bill…'}
          </Text>
          {isUploading && <ProgressBar label="Photo upload" progress={uploadProgress} />}
        </View>
      )}
      {onRetake && (
        <Button
          label="Retake"
          icon="camera"
          variant="secondary"
          isCompact
          onPress={onRetake}
          className="absolute bottom-3 left-3"
        />
      )}
    </View>
  );
}
