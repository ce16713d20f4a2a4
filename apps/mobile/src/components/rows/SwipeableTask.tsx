import { useState, type ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Dialog } from "@/components/controls/Dialog";
import { Swipe } from "@/components/controls/Swipe";
import type { SwipeAction } from "@/components/controls/SwipeActions";
import { VIEW_TITLES, type TaskRowData } from "@/lib/agenda/agenda-model";
import { moveTargets } from "@/lib/agenda/task-moves";

import { useRowSurroundings } from "./row-context";
import { TaskCard } from "./TaskCard";
import { VIEW_ICONS } from "./view-icons";

/** A task in a view, which moves and deletes by swipe, by menu and by screen-reader action. */
export function SwipeableTask({ row }: { row: TaskRowData }): ReactNode {
  const { taskActions } = useRowSurroundings();
  const [menuKey, setMenuKey] = useState<string>();
  if (menuKey !== undefined && menuKey !== row.key) setMenuKey(undefined);

  const moves: SwipeAction[] = moveTargets(row).map((target) => ({
    label: `Move to ${VIEW_TITLES[target]}`,
    shortLabel: VIEW_TITLES[target],
    icon: VIEW_ICONS[target].outline,
    run: () => taskActions.move(row.taskId, target),
  }));
  const removal: SwipeAction = {
    label: "Delete",
    icon: "trash-outline",
    destructive: true,
    run: () => taskActions.remove(row.taskId),
  };
  const actions = [...moves, removal];
  const closeMenu = (): void => setMenuKey(undefined);

  return (
    <>
      <Swipe id={row.key} leftActions={moves} rightActions={[removal]}>
        <TaskCard row={row} actions={actions} onMenu={() => setMenuKey(row.key)} />
      </Swipe>
      {menuKey !== undefined && (
        <Dialog title={row.title} onClose={closeMenu}>
          {actions.map(({ label, icon, destructive, run }) => (
            <Button
              key={label}
              label={label}
              icon={icon}
              look={destructive ? "danger" : "soft"}
              onPress={() => {
                closeMenu();
                run();
              }}
            />
          ))}
          <Button label="Cancel" look="plain" onPress={closeMenu} />
        </Dialog>
      )}
    </>
  );
}
