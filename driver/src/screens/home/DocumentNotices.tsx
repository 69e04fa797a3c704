import { DOCUMENT_TYPE_LABELS, formatExpiry, getDocumentValidity } from '@amberlane/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useToday } from '../../hooks/useClock';
import { useProfile } from '../../hooks/useProfile';

export function DocumentNotices(): ReactNode {
  const navigation = useNavigation();
  const documents = useProfile().data?.documents;
  const today = useToday();

  return documents?.map(({ id, type, expiry }) => {
    const { status, remainingDayCount } = getDocumentValidity(expiry, today);
    if (status === 'valid') return null;
    return (
      <Banner
        key={id}
        tone={status === 'expired' ? 'error' : 'warning'}
        title={`Your ${DOCUMENT_TYPE_LABELS[type].toLowerCase()} ${formatExpiry(remainingDayCount)}`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
      />
    );
  });
}
