import type { ReactNode } from 'react';

import { isReferencedHelplineId, type ReferencedHelplineId } from '../../domain/helplineReference';
import { preventWrapping } from '../../domain/lineBreaks';
import { useStores } from '../../hooks/useAppContext';
import { useHelplinePhone } from '../../hooks/useHelplinePhone';
import { InlineLink } from '../InlineLink';

function HelplineLink({ helplineId }: { helplineId: ReferencedHelplineId }): ReactNode {
  const { call } = useStores();
  const phone = useHelplinePhone(helplineId);
  return (
    <InlineLink isPhone onPress={() => call.dialPhone(phone)}>
      {preventWrapping(phone)}
    </InlineLink>
  );
}

/** Goes inside a text component. A reference such as `[linea-106]` becomes a tappable number. */
export function HelplineText({ text }: { text: string }): ReactNode {
  return text
    .split(/\[(linea-\w+)\]/)
    .map((part, index) =>
      isReferencedHelplineId(part) ? <HelplineLink key={index} helplineId={part} /> : part,
    );
}
