// Playwright serialises these functions and runs them in the page, so each must be self-contained.

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Word {
  text: string;
  /** Words with the same index belong to one label. */
  labelIndex: number;
  fontSize: number;
  /** One box per line that the word occupies, one em high. */
  boxes: Box[];
  /** The enclosing SVG, table cell or figure. */
  container: Box;
  /** The table column, or null outside a table. */
  columnIndex: number | null;
  /** The sum of the container's left border and horizontal padding. */
  containerInset: number;
}

export function measureWords(figure: Element): Word[] {
  const words: Word[] = [];
  const walker = document.createTreeWalker(figure, NodeFilter.SHOW_TEXT);
  for (let labelIndex = 0; walker.nextNode(); labelIndex++) {
    const node = walker.currentNode as Text;
    const parent = node.parentElement as Element;
    // A stroked copy of a label is its halo.
    if (parent.matches('text[stroke]')) {
      continue;
    }
    const container = parent.closest('svg, [role=row] > *, figure') as Element;
    const row = parent.closest('[role=row]');
    const fontSize = parseFloat(getComputedStyle(parent).fontSize);
    const { paddingLeft, paddingRight } = getComputedStyle(container);
    for (const match of node.data.matchAll(/\S+/g)) {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      words.push({
        text: match[0],
        labelIndex,
        fontSize,
        boxes: Array.from(range.getClientRects(), rect => ({
          left: rect.left,
          right: rect.right,
          top: rect.top + (rect.height - fontSize) / 2,
          bottom: rect.top + (rect.height + fontSize) / 2,
        })),
        container: container.getBoundingClientRect().toJSON(),
        columnIndex: row && Array.from(row.children).indexOf(container),
        containerInset:
          container.clientLeft +
          parseFloat(paddingLeft) +
          parseFloat(paddingRight),
      });
    }
  }
  return words;
}

export interface VennLabel {
  text: string;
  /** The distinct regions under the label's box, such as "AC". The empty key is outside every set. */
  regionKeys: string[];
}

export function measureVennLabels(diagram: Element): VennLabel[] {
  const shapes = Array.from(diagram.querySelectorAll('path'));
  return Array.from(diagram.querySelectorAll('text'), label => {
    const box = label.getBBox();
    const regionKeys = new Set<string>();
    for (let x = box.x; x <= box.x + box.width; x++) {
      for (let y = box.y; y <= box.y + box.height; y++) {
        const letters = shapes.map((shape, index) =>
          shape.isPointInFill(new DOMPoint(x, y)) ? 'ABCDEF'[index] : '',
        );
        regionKeys.add(letters.join(''));
      }
    }
    return { text: label.textContent ?? '', regionKeys: [...regionKeys] };
  });
}
