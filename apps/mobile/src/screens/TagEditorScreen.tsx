import { useLocalSearchParams } from "expo-router";
import { useRef, useState, type ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Card } from "@/components/controls/Card";
import { CardRow } from "@/components/controls/CardRow";
import { IconButton } from "@/components/controls/IconButton";
import { Notice } from "@/components/controls/Notice";
import { TextField } from "@/components/controls/TextField";
import { Sheet } from "@/components/shell/Sheet";
import { ColorChoice } from "@/components/tags/ColorChoice";
import { goBack } from "@/lib/navigation/go-back";
import { useLeaveGuard } from "@/lib/navigation/useLeaveGuard";
import { unusedColor } from "@/lib/tags/tag-colors";
import { tagNameProblem, type TagChanges } from "@/lib/tags/tag-edits";
import { useTagEdits } from "@/lib/tags/useTagEdits";
import { useTags } from "@/lib/tags/useTags";

/** Edits the tag named by the `id` parameter, or adds one when there is none. */
export function TagEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const edits = useTagEdits();
  const current = useTags();
  // Only what the user touched is saved, so a change that syncs in meanwhile is kept.
  const [changes, setChanges] = useState<TagChanges>({});
  // Held from the moment of saving, so that the closing sheet doesn't react to its own edit.
  const [frozen, setFrozen] = useState<typeof current>();
  const writing = useRef(false);

  const tags = frozen ?? current;
  const tag = tags.find(({ ids }) => id !== undefined && ids.includes(id));
  const others = tags.filter((other) => other !== tag);
  const stored = {
    name: tag?.name ?? "",
    color: tag?.color ?? unusedColor(others),
    position: tag ? tags.indexOf(tag) : others.length,
  };
  const { name, color, position } = { ...stored, ...changes };
  const problem = changes.name === undefined ? undefined : tagNameProblem(name, others);
  const changed = name !== stored.name || color !== stored.color || position !== stored.position;

  const close = useLeaveGuard(changed);

  function change(more: TagChanges): void {
    setChanges((earlier) => ({ ...earlier, ...more }));
  }

  async function finish(write: () => Promise<boolean>): Promise<void> {
    if (writing.current) return;
    writing.current = true;
    setFrozen(tags);
    if (await write()) return close();
    writing.current = false;
    setFrozen(undefined);
  }

  function save(): void {
    // An untouched empty name shows its message only now.
    if (tagNameProblem(name, others)) change({ name });
    else void finish(() => (tag ? edits.change(tag, changes) : edits.add({ name, color })));
  }

  if (id !== undefined && !tag) {
    return (
      <Sheet title="Edit tag" onClose={close}>
        <Notice text="This tag has been deleted." />
      </Sheet>
    );
  }
  return (
    <Sheet
      tall
      title={tag ? "Edit tag" : "New tag"}
      closeLabel="Cancel"
      onClose={goBack}
      action={<Button label="Save" look="filled" disabled={Boolean(problem)} onPress={save} />}
    >
      <Card title="Name">
        <TextField
          label="Name"
          placeholder="For example, Garden"
          value={name}
          error={problem}
          autoFocus={!tag}
          returnKeyType="done"
          onChangeText={(typed) => change({ name: typed })}
          onSubmitEditing={save}
        />
      </Card>
      <Card title="Colour">
        <ColorChoice value={color} onChange={(chosen) => change({ color: chosen })} />
      </Card>
      {tag && others.length > 0 && (
        <Card title="Position">
          <CardRow label={`${position + 1} of ${tags.length}`}>
            <IconButton
              label="Move up"
              icon="arrow-up"
              disabled={position === 0}
              onPress={() => change({ position: position - 1 })}
            />
            <IconButton
              label="Move down"
              icon="arrow-down"
              disabled={position >= others.length}
              onPress={() => change({ position: position + 1 })}
            />
          </CardRow>
        </Card>
      )}
      {tag && (
        <Button
          label="Delete tag"
          icon="trash-outline"
          look="danger"
          onPress={() => void finish(() => edits.remove(tag))}
        />
      )}
    </Sheet>
  );
}
