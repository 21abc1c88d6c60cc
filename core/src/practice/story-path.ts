import type { Story, StoryNode } from './stories';

export const OPENING_NODE_ID = '1';

export function findNode({ nodes }: Story, nodeId: string): StoryNode | undefined {
  return nodes.find(({ id }) => id === nodeId);
}

export function isEnding(story: Story, nodeId: string): boolean {
  return findNode(story, nodeId)?.choices.length === 0;
}

/** A reader follows a choice or starts again. Staying put is allowed too, since a retry asks for that. */
export function canMoveTo(story: Story, nodeId: string): boolean {
  const choices = findNode(story, story.currentNodeId)?.choices ?? [];
  const onward = choices.map(({ nextNodeId }) => nextNodeId);
  return [OPENING_NODE_ID, story.currentNodeId, ...onward].includes(nodeId);
}
