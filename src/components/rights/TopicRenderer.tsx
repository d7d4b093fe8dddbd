import { Fragment, type ReactNode } from 'react';
import { Renderer } from 'react-native-marked';

import { formatInlineText, parseTopicLink, type TopicLink } from '../../domain/topicMarkdown';
import { InlineLink } from '../InlineLink';
import {
  BulletList,
  Heading,
  Paragraph,
  QuotationCard,
  StepList,
  StrongText,
} from './MarkdownBlocks';

type InlineContent = string | ReactNode[];

/** Renders a topic in the app's typography. It loads no image and opens no URL by itself. */
export class TopicRenderer extends Renderer {
  constructor(private readonly onOpenLink: (link: TopicLink) => void) {
    super();
  }

  /** The parser passes a string for plain text, and an array for a block's run of inline nodes. */
  override text(content: InlineContent): ReactNode {
    if (typeof content === 'string') return formatInlineText(content);
    return <Paragraph key={this.getKey()}>{content}</Paragraph>;
  }

  override paragraph(children: ReactNode[]): ReactNode {
    return this.renderUnstyled(children);
  }

  override heading(content: InlineContent, _style?: unknown, depth = 2): ReactNode {
    return (
      <Heading key={this.getKey()} depth={depth}>
        {this.renderUnstyled(content)}
      </Heading>
    );
  }

  override blockquote(children: ReactNode[]): ReactNode {
    return <QuotationCard key={this.getKey()}>{children}</QuotationCard>;
  }

  override list(
    isOrdered: boolean,
    items: ReactNode[],
    _listStyle?: unknown,
    _textStyle?: unknown,
    firstNumber = 1,
  ): ReactNode {
    if (!isOrdered) return <BulletList key={this.getKey()} items={items} />;
    return <StepList key={this.getKey()} items={items} firstNumber={firstNumber} />;
  }

  override listItem(children: ReactNode[]): ReactNode {
    return this.renderUnstyled(children);
  }

  override strong(content: InlineContent): ReactNode {
    return <StrongText key={this.getKey()}>{this.renderUnstyled(content)}</StrongText>;
  }

  /** The app ships no italic typeface. */
  override em(content: InlineContent): ReactNode {
    return this.strong(content);
  }

  override link(content: InlineContent, href: string): ReactNode {
    const link = parseTopicLink(href);
    if (link === null) return this.renderUnstyled(content);
    return (
      <InlineLink
        key={this.getKey()}
        isPhone={link.kind === 'phone'}
        onPress={() => this.onOpenLink(link)}
      >
        {this.renderUnstyled(content)}
      </InlineLink>
    );
  }

  override br(): ReactNode {
    return '\n';
  }

  override del(content: InlineContent): ReactNode {
    return super.del(content, { textDecorationLine: 'line-through' });
  }

  override escape(text: string): ReactNode {
    return text;
  }

  override codespan(text: string): ReactNode {
    return text;
  }

  override code(text: string): ReactNode {
    return this.text([text]);
  }

  /** A table does not fit a phone, so each row becomes a list item. */
  override table(header: ReactNode[][], rows: ReactNode[][][]): ReactNode {
    const items = [header, ...rows].map((cells) => cells.map((cell) => this.text(cell)));
    return this.list(false, items);
  }

  override image(): ReactNode {
    return null;
  }

  override linkImage(): ReactNode {
    return null;
  }

  override html(): ReactNode {
    return null;
  }

  private renderUnstyled(content: InlineContent): ReactNode {
    if (typeof content === 'string') return formatInlineText(content);
    return <Fragment key={this.getKey()}>{content}</Fragment>;
  }
}
