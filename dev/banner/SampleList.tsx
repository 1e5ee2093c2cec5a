import { useQuery } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { ReactElement } from 'react';
import { AppText } from '../../src/components/AppText';
import { CardGroup } from '../../src/components/Card';
import { ListRow } from '../../src/components/ListRow';
import { Skeleton, SkeletonBlock } from '../../src/components/Skeleton';
import { FieldError } from '../../src/components/TextField';
import { fetchSamples } from './devApi';

interface SampleListProps {
  client: AxiosInstance;
  onSelect: (vin: string) => void;
}

export function SampleList({ client, onSelect }: SampleListProps): ReactElement {
  const { data: samples, isError } = useQuery({
    queryKey: ['samples'],
    queryFn: () => fetchSamples(client),
  });

  if (isError) return <FieldError message="The dev server didn't answer." />;
  if (!samples) {
    return (
      <Skeleton>
        <SkeletonBlock height={80} />
      </Skeleton>
    );
  }
  return (
    <CardGroup>
      {samples.map(({ vin, title, description }) => (
        <ListRow
          key={vin}
          title={title}
          subtitle={
            <>
              <AppText variant="mono" color="accentText">
                {vin}
              </AppText>
              {`\n${description}`}
            </>
          }
          onPress={() => onSelect(vin)}
        />
      ))}
    </CardGroup>
  );
}
