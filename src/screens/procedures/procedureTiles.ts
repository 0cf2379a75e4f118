import type { IconName } from '../../components/Icon';
import type { PayrollScope } from '../../domain/company/payroll';
import { isTypeOffered } from '../../domain/procedures/offeredTypes';
import type { ProcedureType } from '../../domain/procedures/procedure';

/** Several types behind one tile, which opens a choice. */
export interface TileGroup {
  key: 'leave' | 'other';
  icon: IconName;
  types: ProcedureType[];
}

export type Tile = ProcedureType | TileGroup;

const TILES: Tile[] = [
  'hire',
  'separation',
  'bonus',
  'remuneration_change',
  'dependant_change',
  {
    key: 'leave',
    icon: 'baby-carriage',
    types: ['maternity_leave', 'childcare_leave'],
  },
  'age_threshold',
  'office_change',
  {
    key: 'other',
    icon: 'dots-horizontal',
    types: ['work_injury', 'payroll_start', 'custom'],
  },
];

/** A group is replaced by its offered types if it has only one, or if nobody is paid and the grid has room. */
export function listTiles(scope: PayrollScope): Tile[] {
  return TILES.flatMap((tile): Tile[] => {
    if (typeof tile === 'string') {
      return isTypeOffered(tile, scope) ? [tile] : [];
    }
    const types = tile.types.filter(type => isTypeOffered(type, scope));
    return types.length > 1 && scope !== 'nobody'
      ? [{ ...tile, types }]
      : types;
  });
}
