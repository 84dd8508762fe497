/** Union-find over consecutive integers: `parents[index]` is `index` at the root of a set. */
export type DisjointSets = number[];

function findRoot(parents: DisjointSets, index: number): number {
  let current = index;
  while (parents[current] !== current) {
    parents[current] = parents[parents[current]];
    current = parents[current];
  }
  return current;
}

/** Joins the sets of `first` and `second`. Returns false if they were already one set. */
export function joinSets(parents: DisjointSets, first: number, second: number): boolean {
  const firstRoot = findRoot(parents, first);
  const secondRoot = findRoot(parents, second);
  if (firstRoot < secondRoot) parents[secondRoot] = firstRoot;
  else parents[firstRoot] = secondRoot;
  return firstRoot !== secondRoot;
}
