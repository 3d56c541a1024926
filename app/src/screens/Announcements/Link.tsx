import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Txt } from '../../components/UI';
import { useText } from '../../hooks/useText';
import { confirm } from '../../state/prompts';
import type { Piece } from './splitAtLinks';

export function Link({ text, address }: Required<Piece>): ReactElement {
  const t = useText();
  const open = (): void =>
    void Linking.openURL(address).catch(() =>
      confirm({ title: t('common.notDone'), message: t('student.cannotOpenLink', { address }) }),
    );
  return (
    <Txt role="link" tone="primary" style={{ textDecorationLine: 'underline' }} onPress={open}>
      {text}
    </Txt>
  );
}
