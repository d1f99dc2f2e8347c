import { CURRENCIES } from '../../../domain/money.js';
import { formatPhone } from '../../../domain/phone.js';
import { ROLES } from '../../../domain/roles.js';
import { MIN_PASSWORD_LENGTH } from '../../../domain/schemas/access.js';
import {
  accountChangesSchema,
  accountSchema,
  employeeChangesSchema,
  employeeSchema,
  warehouseChangesSchema,
  warehouseSchema,
} from '../../../domain/schemas/setup.js';
import { WarehousePicker } from '../../parts/warehouses/WarehousePicker.js';
import { branchField, HolderPicker, kindField } from './accountFields.js';

const ROLES_WITH_WAREHOUSE = ['cashier', 'storekeeper'];

const nameField = label => ({ name: 'name', label, required: true });

const warehouse = {
  path: '/warehouses',
  schemas: { create: warehouseSchema, change: warehouseChangesSchema },
  fields: ({ t }) => [nameField(t('common:name'))],
  initialValues: record => ({ name: record?.name }),
  summary: () => ({}),
};

const account = {
  path: '/accounts',
  schemas: { create: accountSchema, change: accountChangesSchema },
  fields: ({ t, isNew, values: { kind, warehouseId } }) => [
    { ...nameField(t('common:name')), placeholder: t('accountExample') },
    { ...kindField(t), hint: kind && t(`kindNotes.${kind}`) },
    {
      name: 'currency',
      type: 'toggle',
      label: t('currency'),
      hint: t('currencyHint'),
      options: CURRENCIES.map(value => ({ value, label: value })),
      disabled: !isNew,
    },
    kind !== 'safe' && { ...branchField(t), hint: warehouseId && t('branchHint') },
    kind === 'drawer' && { name: 'holderId', component: HolderPicker },
  ],
  initialValues: record => ({
    name: record?.name,
    kind: record?.sorted ? record.kind : undefined,
    currency: record?.currency ?? 'UZS',
    warehouseId: record?.warehouseId,
    holderId: record?.holderId,
  }),
  toBody: ({ warehouseId, holderId, ...values }) => ({
    ...values,
    warehouseId: values.kind === 'safe' ? null : warehouseId,
    holderId: values.kind === 'drawer' ? holderId : null,
  }),
  summary: (record, { format, accountNote }) => ({
    value: format.money(record.balance, record.currency),
    note: accountNote(record),
  }),
};

const employee = {
  path: '/employees',
  schemas: { create: employeeSchema, change: employeeChangesSchema },
  fields: ({ t, isNew, values }) => [
    { ...nameField(t('personName')), autoCapitalize: 'words' },
    { name: 'phone', type: 'phone', label: t('common:phone') },
    {
      name: 'role',
      type: 'picker',
      label: t('role'),
      required: true,
      options: ROLES.map(value => ({
        value,
        label: t(`common:roles.${value}`),
        note: t(`roleNotes.${value}`),
      })),
    },
    ROLES_WITH_WAREHOUSE.includes(values.role) && {
      name: 'warehouseId',
      component: WarehousePicker,
      anyLabel: t('anyWarehouse'),
    },
    { name: 'login', type: 'code', label: t('access:login'), autoComplete: 'off', required: true },
    {
      name: 'password',
      type: 'password',
      label: isNew ? t('access:password') : t('newPassword'),
      hint: isNew
        ? t('common:problem.tooShort', { minimum: MIN_PASSWORD_LENGTH })
        : t('newPasswordHint'),
      autoComplete: 'new-password',
      required: isNew,
    },
  ],
  initialValues: record => ({
    name: record?.name,
    phone: record?.phone && formatPhone(record.phone),
    role: record?.role ?? 'cashier',
    warehouseId: record?.warehouseId,
    login: record?.login,
  }),
  toBody: ({ password, warehouseId, ...values }) => ({
    ...values,
    warehouseId: ROLES_WITH_WAREHOUSE.includes(values.role) ? warehouseId : null,
    password: password || undefined,
  }),
  summary: ({ role, login }, { t }) => ({ note: `${t(`common:roles.${role}`)} · ${login}` }),
};

/** What Setup edits, by record type: its route, schemas, form, and the words of its line. */
export const RECORD_KINDS = { warehouse, account, employee };
