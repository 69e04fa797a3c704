import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/tokens';
import { useColors, useScheme } from '../../context/ThemeContext';
import type { DatePickerProps } from '../datePicker';
import { formatDeviceDate, toDeviceDates } from './deviceDates';

/** The iOS date picker is a plain view that emits nothing for an unchanged date, so it needs a Done button. */
export function DatePickerSheet({ onSelect, onDismiss, ...dates }: DatePickerProps): ReactElement {
  const scheme = useScheme();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { value, minimumDate, maximumDate } = toDeviceDates(dates);
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View className="flex-1 bg-backdrop">
        <Pressable className="flex-1" accessible={false} onPress={() => onDismiss()} />
        <View
          className="gap-3 rounded-t-panel bg-surface px-gutter pt-6"
          style={{ paddingBottom: Math.max(insets.bottom, SPACING.gutter) }}
        >
          <Text role="heading" variant="heading" className="text-center">
            Choose a date
          </Text>
          <View className="items-center">
            <DateTimePicker
              mode="date"
              display="inline"
              value={selectedDate}
              minimumDate={minimumDate}
              maximumDate={maximumDate}
              themeVariant={scheme}
              accentColor={scheme === 'dark' ? colors.primary : colors.secondary}
              onValueChange={(_event, deviceDate) => setSelectedDate(deviceDate)}
            />
          </View>
          <View className="flex-row gap-3">
            <Button label="Cancel" variant="tonal" className="flex-1" onPress={onDismiss} />
            <Button
              label="Done"
              className="flex-1"
              onPress={() => onSelect(formatDeviceDate(selectedDate))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
