import type { Story, StoryNode } from './stories';

export const OPENING_NODE_ID = '1';

/** A passage that has been read, with the label of the choice that led to it. */
export type StoryStep = { node: StoryNode; chosen?: string };

/** A story is a tree, so at most one choice leads to a passage. */
function wayTo({ nodes }: Story, nodeId: string) {
  return nodes
    .flatMap(({ id, choices }) => choices.map((choice) => ({ ...choice, fromNodeId: id })))
    .find(({ nextNodeId }) => nextNodeId === nodeId);
}

/** The passages from the opening to this one. */
export function pathTo(story: Story, nodeId: string): StoryStep[] {
  const node = story.nodes.find(({ id }) => id === nodeId);
  if (!node) return [];
  const way = wayTo(story, nodeId);
  return way ? [...pathTo(story, way.fromNodeId), { node, chosen: way.label }] : [{ node }];
}

export function isEnding({ nodes }: Story, nodeId: string): boolean {
  return nodes.some(({ id, choices }) => id === nodeId && choices.length === 0);
}

/** A reader follows a choice or starts again. Staying put is allowed, so that a retry is. */
export function canMoveTo(story: Story, nodeId: string): boolean {
  const { currentNodeId } = story;
  return (
    [OPENING_NODE_ID, currentNodeId].includes(nodeId) ||
    wayTo(story, nodeId)?.fromNodeId === currentNodeId
  );
}
