import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { roundCoordinates } from '../../domain/pool/roundCoordinates';
import { AppText, Button, Notice, Row } from '../common';
import { FormSection, NumberField } from '../forms';

const FAILURE_MESSAGES = {
  denied: 'Dipwell is not allowed to read your location.',
  unavailable: 'Location is off on this phone.',
  timeout: 'Finding your location took too long.',
};

export function PoolLocationSection({ formatter, onChangeValues }) {
  const { location } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState(undefined);

  async function handleLocate() {
    setIsLocating(true);
    const position = roundCoordinates(await location.readPosition());
    setIsLocating(false);
    setFailure(position.failure);
    if (!position.failure) {
      onChangeValues({
        lat: formatter.formatInput(position.lat),
        lon: formatter.formatInput(position.lon),
      });
    }
  }

  return (
    <FormSection icon="map-marker-outline" title="Where is it? (optional)">
      <AppText variant="detail" color="secondary">
        Sets the season for pump hours. Without it, Dipwell assumes the northern hemisphere.
      </AppText>
      <Button
        variant="tonal"
        icon="crosshairs-gps"
        title="Use my location"
        isBusy={isLocating}
        onPress={handleLocate}
      />
      {failure && (
        <Notice text={`${FAILURE_MESSAGES[failure]} Type the coordinates, or leave them empty.`} />
      )}
      <Row gap="sm" align="flex-start">
        <NumberField
          name="lat"
          label="Latitude"
          suffix="°"
          hint="Negative in the south"
          isSigned
          fill
        />
        <NumberField
          name="lon"
          label="Longitude"
          suffix="°"
          hint="Negative in the west"
          isSigned
          fill
        />
      </Row>
    </FormSection>
  );
}
