import { Parser } from 'htmlparser2';

export type Attributes = Record<string, string | undefined>;

export interface XmlVisitor {
  open(tag: string, attributes: Attributes): void;
  text?(text: string): void;
  close?(tag: string): void;
}

/** Far deeper than any workbook. The parser slows with the square of the depth. */
const MAX_DEPTH = 64;

export function withoutPrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Visits each tag by its name without a namespace prefix. Throws when the XML is cut short. */
export function walkXml(xml: string, visitor: XmlVisitor): void {
  let depth = 0;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (++depth > MAX_DEPTH) throw new Error('The XML is nested too deeply.');
        visitor.open(withoutPrefix(name), attributes);
      },
      ontext: (text) => visitor.text?.(text),
      onclosetag(name) {
        depth--;
        visitor.close?.(withoutPrefix(name));
      },
    },
    { xmlMode: true },
  );
  parser.write(xml);
  if (depth > 0) throw new Error('The XML is cut short.');
  parser.end();
}

export function tagsNamed(name: string, xml: string): Attributes[] {
  const found: Attributes[] = [];
  walkXml(xml, {
    open(tag, attributes) {
      if (tag === name) found.push(attributes);
    },
  });
  return found;
}
