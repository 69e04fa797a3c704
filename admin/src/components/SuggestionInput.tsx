import { useCombobox } from 'downshift';
import { History } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';

export interface Suggestion {
  title: string;
  detail: string;
  onSelect(): void;
}

interface SuggestionInputProps extends Omit<ComponentProps<'input'>, 'ref'> {
  id: string;
  value: string;
  ref(input: HTMLInputElement | null): void;
  listLabel: string;
  suggestions: Suggestion[];
}

/** A text input that accepts any text. Its list opens on a click, on typing and on the arrow keys. */
export function SuggestionInput({
  listLabel,
  suggestions,
  ...inputProps
}: SuggestionInputProps): ReactElement {
  const { isOpen, getInputProps, getMenuProps, getItemProps } = useCombobox({
    items: suggestions,
    inputId: inputProps.id,
    inputValue: inputProps.value,
    selectedItem: null,
    onSelectedItemChange: ({ selectedItem, type }) => {
      // Leaving the input must not replace typed text with the item under the mouse pointer.
      if (type !== useCombobox.stateChangeTypes.InputBlur) selectedItem?.onSelect();
    },
  });
  const isListVisible = isOpen && suggestions.length > 0;

  return (
    // Escape closes the list before it closes the surrounding dialog.
    <div className="relative" onKeyDown={(event) => isListVisible && event.stopPropagation()}>
      <input
        {...getInputProps({ ...inputProps, 'aria-expanded': isListVisible, 'aria-labelledby': undefined })}
        className="input"
      />
      <div
        hidden={!isListVisible}
        className="absolute z-10 mt-1.5 w-full rounded-control border border-border bg-surface p-1.5 shadow-xl sm:min-w-96"
      >
        <p className="px-3 py-1.5 overline-label">{listLabel}</p>
        <ul {...getMenuProps({ 'aria-label': listLabel })} className="max-h-66 overflow-y-auto">
          {isListVisible &&
            suggestions.map((item, index) => (
              <li
                key={index}
                {...getItemProps({ item, index })}
                className="flex cursor-pointer items-center gap-3 rounded-tile px-3 py-1.5 aria-selected:bg-raised"
              >
                <History className="size-4 shrink-0 text-muted" />
                <div className="min-w-0">
                  <p className="truncate font-bold">{item.title}</p>
                  <p className="truncate text-caption text-muted">{item.detail}</p>
                </div>
              </li>
            ))}
        </ul>
      </div>
    </div>
  );
}
