import { AppText } from '../../../src/components/ui/AppText';
import { Card } from '../../../src/components/ui/Card';

const MAX_SHOWN_RECORDS = 20;

export function RecordList({ records }: { records: { title: string; body: string }[] }) {
  if (records.length === 0) return <AppText color="secondary">Aún no se ha enviado nada.</AppText>;

  return records.slice(0, MAX_SHOWN_RECORDS).map(({ title, body }, index) => (
    <Card key={index}>
      <AppText variant="smallStrong">{title}</AppText>
      <AppText variant="small" selectable>
        {body}
      </AppText>
    </Card>
  ));
}
