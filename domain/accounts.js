import { forbidden, invalidField } from './errors.js';
import { convert, sumAmounts } from './money.js';
import { boundWarehouseId } from './roles.js';

// An account in a phone's copy from before accounts had kinds has no `kind`, `warehouseId` or
// `holderId`. Every rule here reads it as the server does: as a drawer of no warehouse.

/** Notes at a till; a card terminal, payment app or bank; and the owner's own money. */
export const ACCOUNT_KINDS = ['drawer', 'cashless', 'safe'];

export const kindOf = account => account.kind ?? 'drawer';

const servesWarehouse = (account, warehouseId) =>
  !account.warehouseId || account.warehouseId === warehouseId;

/** Whether an employee may move an account's money and read its history. Anyone may transfer into it. */
export const mayUseAccount = (employee, account) => {
  if (employee.role === 'owner' || account.holderId === employee.id) return true;
  const warehouseId = boundWarehouseId(employee);
  return kindOf(account) !== 'safe' && (!warehouseId || servesWarehouse(account, warehouseId));
};

/** Whether an employee may count an account that they use. Staff count only notes. */
export const mayCountAccount = (employee, account) =>
  employee.role === 'owner' || kindOf(account) === 'drawer';

/** The refusal for an account that `mayUseAccount` denies. */
export const accountForbidden = accountId =>
  forbidden("This account is the owner's, or another warehouse's", {
    field: 'accountId',
    reason: 'notYourAccount',
    accountId,
  });

/** Whether money that is handed to this employee can go into an account: not another's pocket. */
export const takesMoneyFor = (employee, account) =>
  mayUseAccount(employee, account) && (!account.holderId || account.holderId === employee.id);

/** Whether a till that sells from a warehouse offers an account to this employee. */
export const isTillAccount = (employee, account, warehouseId) =>
  takesMoneyFor(employee, account) && servesWarehouse(account, warehouseId);

/** The refusal for a cashless payment above what is due. */
export const cashlessOverDue = () =>
  invalidField('tenders', 'a cashless account takes no more than is due', {
    reason: 'cashlessOverDue',
  });

/**
 * The refusal for a settled sale whose change comes from a cashless account, or is more than the
 * notes that were handed over, which would turn a card payment into cash. Otherwise null.
 */
export const changeProblem = ({ entries, change, rate }, accountOf) => {
  if (!change) return null;
  const isCashless = ({ accountId }) => kindOf(accountOf(accountId)) === 'cashless';
  if (isCashless(change)) {
    return invalidField('change', 'cannot come from a cashless account', {
      reason: 'cashlessChange',
    });
  }
  const notes = entries.filter(entry => !isCashless(entry));
  const kept = sumAmounts(
    notes.map(({ amount, currency }) => convert(amount, currency, 'UZS', rate))
  );
  return kept < 0 ? cashlessOverDue() : null;
};

/**
 * By how much a settled sale's change is more than its drawer holds, in the drawer's currency, or 0.
 * The notes that this buyer hands over count, even in a drawer whose books are below 0.
 */
export const changeShortfall = ({ entries, change }, balanceOf) => {
  if (!change) return 0;
  const inDrawer = entries.filter(({ accountId }) => accountId === change.accountId);
  const taken = sumAmounts(inDrawer.map(({ amount }) => amount));
  return Math.max(0, -(Math.max(0, balanceOf(change.accountId) ?? 0) + taken));
};
