import { Fragment, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { findShortlistedTaxon } from '../../models/wildlife/taxa';
import type { WildlifeRecord } from '../../types/api';
import { TAXON_ICONS } from './taxonIcons';
import { useWildlifeText } from './useWildlifeText';

interface WildlifeRecordListProps {
  records: readonly WildlifeRecord[];
  onPressRecord?: (record: WildlifeRecord) => void;
}

export function WildlifeRecordList({ records, onPressRecord }: WildlifeRecordListProps): ReactNode {
  const getWildlifeText = useWildlifeText();
  return (
    <Card isFlush className="py-1">
      {records.map((record, index) => (
        <Fragment key={record.id}>
          {index > 0 && <Divider />}
          <ListRow
            icon={TAXON_ICONS[findShortlistedTaxon(record.taxonId)?.taxonGroup ?? 'other']}
            tone={record.status === 'dead' ? 'neutral' : 'primary'}
            {...getWildlifeText(record)}
            onPress={onPressRecord && (() => onPressRecord(record))}
          />
        </Fragment>
      ))}
    </Card>
  );
}
