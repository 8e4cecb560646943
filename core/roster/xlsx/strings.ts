import { walkXml, type XmlVisitor } from './xml';

/** Gathers what a cell or a shared string says: its value or its runs, but no phonetic guide. */
export class CellText implements XmlVisitor {
  private gathered = '';
  private inText = false;
  private inGuide = false;

  open(tag: string): void {
    if (tag === 'rPh') this.inGuide = true;
    this.inText = tag === 't' || tag === 'v';
  }

  text(text: string): void {
    if (this.inText && !this.inGuide) this.gathered += text;
  }

  close(tag: string): void {
    if (tag === 'rPh') this.inGuide = false;
    this.inText = false;
  }

  /** The text since the last call. */
  take(): string {
    const text = this.gathered;
    this.gathered = '';
    // Excel writes the characters that XML forbids as _x000D_.
    return text.includes('_x')
      ? text.replace(/_x([\dA-Fa-f]{4})_/g, (_, hex: string) =>
          String.fromCharCode(parseInt(hex, 16)),
        )
      : text;
  }
}

export function readSharedStrings(xml: string): string[] {
  const strings: string[] = [];
  const content = new CellText();
  walkXml(xml, {
    open: (tag) => content.open(tag),
    text: (text) => content.text(text),
    close(tag) {
      content.close(tag);
      if (tag === 'si') strings.push(content.take());
    },
  });
  return strings;
}
