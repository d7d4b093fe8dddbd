import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCalendarDate, formatDate } from '../../domain/bogotaTime';
import type { Institution } from '../../domain/directory';
import { preventWrapping } from '../../domain/lineBreaks';
import { useDirectory } from '../../hooks/useDirectory';
import { useLanguage } from '../../hooks/useLanguage';
import { Footnote } from '../Footnote';

/** A record without a source shows the date of the directory. */
export function SourceNote({ source }: Pick<Institution, 'source'>): ReactNode {
  const { t } = useTranslation('institution');
  const language = useLanguage();
  const updatedAt = useDirectory()?.updatedAt;
  const [name, date] = source
    ? [source.name, source.date && formatCalendarDate(source.date, language)]
    : [t('defaultSource'), updatedAt && formatDate(updatedAt, language)];
  return (
    <Footnote icon="document-text-outline">
      {t('source', { source: date ? `${name}, ${preventWrapping(date)}` : name })}
    </Footnote>
  );
}
