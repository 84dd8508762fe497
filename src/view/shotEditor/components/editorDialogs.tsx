import type { ReactNode } from 'react';

import { DeleteShotDialog } from '../../../components/deleteShotDialog';
import { Dialog } from '../../../components/dialog';
import { DiscardDialog } from '../../../components/discardDialog';
import type { Shot } from '../../../survey/types';
import type { ShotEditor } from '../useShotEditor';
import { RenameDialog } from './renameDialog';

export function EditorDialogs({ shot, editor }: { shot: Shot; editor: ShotEditor }): ReactNode {
  const { dialog, form } = editor;
  const dismiss = (): void => editor.setDialog(null);

  function reverseShot(): void {
    dismiss();
    form.sendInput({ type: 'swapNames' });
    form.submit();
  }

  switch (dialog?.kind) {
    case undefined:
      return null;
    case 'delete':
      return <DeleteShotDialog shot={shot} onCancel={dismiss} onDeleted={editor.close} />;
    case 'reverse':
      return (
        <Dialog
          title="Reverse this shot?"
          icon="repeat-outline"
          message={`Use this if the readings were taken from ${shot.toName} to ${shot.fromName}. From and To swap and the readings stay, so the leg points the opposite way on the map.`}
          buttons={[
            { label: 'Cancel', variant: 'secondary', onPress: dismiss },
            { label: 'Reverse', onPress: reverseShot },
          ]}
          onDismiss={dismiss}
        />
      );
    case 'rename':
      return (
        <RenameDialog
          shot={shot}
          values={dialog.values}
          onRename={editor.saveChange}
          onChangeShotOnly={() => editor.saveShot(dialog.values)}
          onCancel={dismiss}
        />
      );
    case 'discard':
      return <DiscardDialog blockedAction={dialog.blockedAction} onClose={dismiss} />;
  }
}
