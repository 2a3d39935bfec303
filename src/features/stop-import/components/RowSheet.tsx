import type { ReactElement } from 'react';

import type { RowAction } from '../review/rowActions';
import { EditRowSheet } from './EditRowSheet';
import { NumberSheet } from './NumberSheet';
import { PlaceSheet } from './PlaceSheet';
import { RepeatSheet } from './RepeatSheet';
import { RowPinPicker } from './RowPinPicker';
import type { RowSheetProps } from './rowSheetProps';

export function RowSheet({
  action,
  ...props
}: RowSheetProps & { action: RowAction }): ReactElement {
  switch (action) {
    case 'edit':
      return <EditRowSheet {...props} />;
    case 'number':
      return <NumberSheet {...props} />;
    case 'place':
      return <PlaceSheet {...props} />;
    case 'repeat':
      return <RepeatSheet {...props} />;
    case 'map':
      return (
        <RowPinPicker
          row={props.reviewedRow.row}
          context={props.context}
          onConfirm={(row) => props.edits.saveRows([row])}
          onClose={props.onClose}
        />
      );
  }
}
