import { useDispatch } from 'react-redux';

import { AppText, Screen } from '../../components/common';
import { PadLayoutRow } from '../../components/waterTest/PadLayoutRow';
import { usePool } from '../../context/PoolContext';
import { listOrderedPads, listVisiblePads } from '../../domain/chemistry/parameters';
import { updatePool } from '../../store/thunks/poolThunks';

export function StripLayoutScreen() {
  const dispatch = useDispatch();
  const { pool } = usePool();
  const pads = listOrderedPads(pool);
  const visiblePads = listVisiblePads(pool);

  function handleMove(index, offset) {
    const padOrder = [...pads];
    padOrder[index] = pads[index + offset];
    padOrder[index + offset] = pads[index];
    dispatch(updatePool(pool.id, { padOrder }));
  }

  function handleToggle(toggledParam, isVisible) {
    const hiddenPads = pads.filter((param) =>
      param === toggledParam ? !isVisible : !visiblePads.includes(param),
    );
    dispatch(updatePool(pool.id, { hiddenPads }));
  }

  return (
    <Screen title="Strip layout">
      <AppText variant="detail" color="secondary">
        Put the pads in the order of your strip, and switch off the ones it does not have.
      </AppText>
      {pads.map((param, index) => (
        <PadLayoutRow
          key={param}
          param={param}
          isFirst={index === 0}
          isLast={index === pads.length - 1}
          isVisible={visiblePads.includes(param)}
          isRequired={visiblePads.length === 1 && visiblePads[0] === param}
          onMove={(offset) => handleMove(index, offset)}
          onToggle={(isVisible) => handleToggle(param, isVisible)}
        />
      ))}
    </Screen>
  );
}
