import type { Role } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useClasses } from '../../hooks/useClasses';
import { useText } from '../../hooks/useText';
import { MultiSelectField } from '../UI';

interface Props {
  role: Role;
  value: string[];
  onChange(classIds: string[]): void;
}

/** The classes that an approval enrols a student in, or gives to anyone else. */
export function ClassChoice({ role, ...choice }: Props): ReactElement | null {
  const t = useText();
  const classes = useClasses().data;
  return classes?.length ? (
    <MultiSelectField
      label={t(role === 'student' ? 'member.enrolIn' : 'member.assignTo')}
      icon="school-outline"
      placeholder={t('member.noClass')}
      options={classes}
      {...choice}
    />
  ) : null;
}
