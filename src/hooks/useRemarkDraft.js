import { useState } from 'react';
import { useSession } from '../context/SessionContext.js';
import useRunAction from './useRunAction.js';

/** The closing remark of `orderId`, as `[remark, setRemark]`. Every change is saved as a draft. */
export default function useRemarkDraft(orderId) {
  const { orders } = useSession();
  const runAction = useRunAction();
  const [remark, setRemark] = useState(() => orders.getRemarkDraft(orderId));

  function changeRemark(text) {
    setRemark(text);
    runAction(orders.saveRemarkDraft(orderId, text));
  }

  return [remark, changeRemark];
}
