import { useState } from "react";
import { MAX_NOTE_LENGTH } from "@/domain/schemas";
import { useSheet } from "@/hooks/useSheet";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { TextField } from "../ui/TextField";

/** Reports every keystroke, so that closing the sheet loses nothing. */
export function NoteSheet({
  initialNote,
  onChange,
}: {
  initialNote: string;
  onChange: (note: string) => void;
}) {
  const { closeSheet } = useSheet();
  const [note, setNote] = useState(initialNote);

  function handleChange(text: string) {
    setNote(text);
    onChange(text);
  }

  return (
    <Sheet title="Add a note">
      <TextField
        label="Note"
        value={note}
        onChangeText={handleChange}
        maxLength={MAX_NOTE_LENGTH}
        hint={`${note.length} of ${MAX_NOTE_LENGTH} characters`}
        multiline
        autoFocus
      />
      <Button label="Done" onPress={closeSheet} />
    </Sheet>
  );
}
