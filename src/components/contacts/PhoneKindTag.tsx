import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPhoneKind } from '../../domain/contactPhone';
import { Tag } from '../Tag';

/** Warns when `phone` may not receive SMS. */
export function PhoneKindTag({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation('contacts');
  const phoneKind = getPhoneKind(phone);
  return phoneKind === 'mobile' ? null : <Tag tone="warning" label={t(`phoneTag.${phoneKind}`)} />;
}
