import { SaxesParser } from 'saxes';

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

/** Returns every element in document order. Throws if `xml` is not well-formed. */
export function parseXml(xml: string) {
  const elements: XmlElement[] = [];
  const stack: XmlElement[] = [];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes: { ...attributes }, children: [], text: '' };
    stack.at(-1)?.children.push(element);
    stack.push(element);
    elements.push(element);
  });
  parser.on('text', (text) => {
    if (stack.length > 0) stack.at(-1)!.text += text;
  });
  parser.on('closetag', () => stack.pop());
  parser.write(xml).close();
  return elements;
}

/** Returns the children of the element with this id. */
export function getChildren(elements: XmlElement[], id: string) {
  return elements.find(({ attributes }) => attributes.id === id)?.children;
}
