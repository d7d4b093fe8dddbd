import type { ReactNode } from 'react';

import type { HelpLink } from '../../domain/helpLink';
import { useHelpLinkProps } from '../../hooks/useHelpLinkProps';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

type Props = { links: HelpLink[]; onNavigate?(): void };

export function HelpLinkGroup({ links, onNavigate }: Props): ReactNode {
  const getHelpLinkProps = useHelpLinkProps();
  return (
    <ListGroup>
      {links.map((link) => {
        const { onPress, ...rowProps } = getHelpLinkProps(link);
        function openLink(): void {
          onNavigate?.();
          onPress();
        }
        return <ListRow key={link} {...rowProps} onPress={openLink} />;
      })}
    </ListGroup>
  );
}
