import { LEADERS } from '@sunday-school/core';
import type { EmptyProps } from '../UI';
import { useSchool } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';

/** What stands in for an empty list of classes. A teacher's may exist already, out of her sight. */
export function useNoClassesPrompt(): EmptyProps {
  const t = useText();
  const navigation = useStackNavigation();
  if (!useSchool().is(LEADERS))
    return { icon: 'school', title: t('class.noneAssigned'), text: t('class.noneAssignedText') };
  return {
    icon: 'school',
    title: t('class.none'),
    action: { label: t('class.add'), icon: 'add', onPress: () => navigation.navigate('ClassForm') },
  };
}
