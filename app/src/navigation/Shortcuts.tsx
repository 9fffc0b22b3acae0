import type { ReactElement } from 'react';
import { DestinationRow } from './DestinationRow';
import { destinations } from './destinations';

/** The destinations that have no tab, as rows for a phone's Home. */
export function Shortcuts(): ReactElement {
  return (
    <>
      {destinations.map(
        (destination) =>
          !destination.tab && <DestinationRow key={destination.name} destination={destination} />,
      )}
    </>
  );
}
