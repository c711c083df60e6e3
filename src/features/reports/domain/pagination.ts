import type { Block } from "./blocks";

/** Splits `blocks` into the runs that `keepWithNext` holds together. */
function groupBlocks(blocks: readonly Block[]): Block[][] {
  const groups: Block[][] = [];
  for (const [index, block] of blocks.entries()) {
    if (blocks[index - 1]?.keepWithNext) groups.at(-1)?.push(block);
    else groups.push([block]);
  }
  return groups;
}

export function measureStack(blocks: readonly Block[]): number {
  return blocks.reduce(
    (sum, { height, spaceBefore = 0 }, index) => sum + height + (index === 0 ? 0 : spaceBefore),
    0,
  );
}

/** Distributes `blocks`, in order, over pages of `contentHeight`. No page is empty. */
export function paginateBlocks(blocks: readonly Block[], contentHeight: number): Block[][] {
  const pages: Block[][] = [];
  const groups = groupBlocks(blocks).flatMap((group) =>
    measureStack(group) <= contentHeight ? [group] : group.map((block) => [block]),
  );
  for (const group of groups) {
    const page = pages.at(-1);
    const repeatedHeader = group[0]?.repeatedHeader;
    if (page && measureStack([...page, ...group]) <= contentHeight) {
      page.push(...group);
    } else {
      pages.push(repeatedHeader ? [repeatedHeader, ...group] : group);
    }
  }
  return pages;
}
