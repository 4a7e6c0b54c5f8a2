import { StackActions, useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BAR_MAX_FONT_SCALE } from '@/components/ui/layout';
import { prefixGeneration } from '@/hooks/breeding/wording';
import { useGroup } from '@/hooks/stock/useGroup';
import { getTankName } from '@/hooks/stock/wording';
import { useRecords } from '@/hooks/useRecords';
import type { AncestryNode } from '@/lib/domain/breeding/ancestry';
import { getGroupName } from '@/lib/domain/stock/selectors';

const NODE_CLASS = 'min-h-11 max-w-full justify-center rounded-xl px-2.5 py-1.5';

interface AncestorBoxProps {
  node: AncestryNode;
  relation: 'Parent' | 'Grandparent';
  /** Layout classes only. */
  className?: string;
}

function AncestorBox({ node: { group, generation }, relation, className = '' }: AncestorBoxProps) {
  const navigation = useNavigation();
  const canOpen = useGroup(group.id) !== undefined;
  const tankName = useRecords((records) => getTankName(records, group.tankId));
  const detail = prefixGeneration(generation, tankName);
  return (
    <Pressable
      role="button"
      aria-label={`${relation}: ${getGroupName(group)}, ${detail}`}
      disabled={!canOpen}
      onPress={() => navigation.dispatch(StackActions.push('GroupDetail', { groupId: group.id }))}
      className={`${NODE_CLASS} bg-fill active:opacity-70 ${className}`}
    >
      <AppText
        variant="caption"
        color="foreground"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="text-center font-semibold"
      >
        {group.variant || group.commonName}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} className="text-center">
        {detail}
      </AppText>
    </Pressable>
  );
}

function Stem() {
  return <View className="h-2.5 w-0.5 self-center bg-outline" />;
}

/** The line from a parent down and, for one of two parents, across to the middle. */
function Connector({ index, parentCount }: { index: number; parentCount: number }) {
  if (parentCount === 1) return <Stem />;
  const sideClass =
    index === 0 ? 'self-end rounded-bl-lg border-l-2' : 'self-start rounded-br-lg border-r-2';
  return <View className={`h-3.5 w-1/2 border-b-2 border-outline ${sideClass}`} />;
}

/** A parent's own parents, stacked: four boxes side by side are too narrow for their names. */
function GrandparentPair({ nodes }: { nodes: readonly AncestryNode[] }) {
  if (nodes.length === 0) return null;
  return (
    <>
      <View className="gap-1 rounded-2xl border border-outline p-1">
        {nodes.map((node) => (
          <AncestorBox key={node.group.id} node={node} relation="Grandparent" />
        ))}
      </View>
      <Stem />
    </>
  );
}

/** One row per level, so that the boxes of a generation align. */
function ParentBranches({ nodes }: { nodes: readonly AncestryNode[] }) {
  if (nodes.length === 0) return null;
  const columnClass = nodes.length === 1 ? 'w-2/3' : 'w-1/2';
  return (
    <>
      <View className="flex-row items-end justify-center">
        {nodes.map(({ group, parents }) => (
          <View key={group.id} className={`${columnClass} px-1`}>
            <GrandparentPair nodes={parents} />
          </View>
        ))}
      </View>
      <View className="flex-row justify-center">
        {nodes.map((node, index) => (
          <View key={node.group.id} className={columnClass}>
            <AncestorBox node={node} relation="Parent" className="mx-1 grow" />
            <Connector index={index} parentCount={nodes.length} />
          </View>
        ))}
      </View>
      <Stem />
    </>
  );
}

/** Grandparents at the top, the group at the bottom. */
export function AncestryTree({ root }: { root: AncestryNode }) {
  return (
    <View>
      <ParentBranches nodes={root.parents} />
      <View className={`${NODE_CLASS} self-center bg-violet-soft px-4`}>
        <AppText variant="label" color="violet">
          {prefixGeneration(root.generation, 'This group')}
        </AppText>
      </View>
    </View>
  );
}
