import { searchKey } from '../../domain/searchKey.js';
import { splitCurrency } from './currencyMarks.js';
import { splitUnit } from './unitMarks.js';

// prettier-ignore
const TITLES = {
  name: [
    'name', 'product', 'product name', 'item', 'item name', 'title',
    'название', 'наименование', 'товар', 'товары', 'наименование товаров',
    'название товара', 'наименование товара', 'номенклатура',
    'nomi', 'nom', 'mahsulot', 'mahsulot nomi', 'tovar nomi',
  ],
  barcode: ['barcode', 'ean', 'upc', 'gtin', 'штрихкод', 'шк', 'shtrix kod', 'shtrix kodi'],
  unit: [
    'unit', 'units', 'unit of measure', 'uom',
    'ед', 'ед изм', 'единица', 'единица измерения',
    'birlik', 'birligi', "o'lchov", "o'lchov birligi",
  ],
  salePrice: [
    'price', 'sale price', 'sales price', 'selling price', 'retail price',
    'unit price', 'price per unit',
    'цена', 'цена продажи', 'продажная цена', 'розничная цена', 'цена розничная', 'розница',
    'цена за ед', 'цена за единицу', 'цена за шт',
    'narx', 'narxi', 'sotuv narxi', 'sotish narxi', 'sotuv narx', 'chakana narx', 'chakana narxi',
  ],
  minPrice: [
    'min', 'minimum', 'min price', 'minimum price',
    'минимум', 'мин цена', 'минимальная цена', 'цена минимальная', 'мин цена продажи',
    'min narx', 'min narxi', 'minimal narx', 'minimal narxi', 'eng kam narx', 'eng past narx',
    'eng kam narxi', 'eng past narxi',
  ],
  installmentPrice: [
    'installment', 'installment price', 'instalment', 'instalment price',
    'рассрочка', 'цена в рассрочку', 'цена рассрочки', 'в рассрочку',
    'nasiya', 'nasiya narx', 'nasiya narxi',
    'muddatli narx', "muddatli to'lov narxi", "bo'lib to'lash narxi",
  ],
  priceCurrency: ['currency', 'price currency', 'валюта', 'valyuta', 'valyutasi'],
  qty: [
    'qty', 'quantity', 'opening qty', 'opening quantity', 'opening stock', 'stock', 'in stock',
    'stock qty', 'stock quantity', 'on hand', 'qty on hand', 'quantity on hand',
    'количество', 'кол-во', 'остаток', 'начальный остаток', 'остатки', 'остаток на складе',
    'miqdor', 'miqdori', 'soni', 'qoldiq', "qoldig'i", "boshlang'ich qoldiq",
  ],
  serialTracked: ['serial tracked', 'серийный учёт', 'серийный', 'seriyali'],
};

/** A word or title without its case, script, spaces and punctuation. */
const wordKey = text => searchKey(text).replaceAll(' ', '');

/** Turns `{ meaning: [spellings] }` into a function from any spelling to its meaning. */
export const vocabulary = spellings => {
  const meanings = new Map(
    Object.entries(spellings).flatMap(([meaning, words]) => words.map(w => [wordKey(w), meaning]))
  );
  return text => meanings.get(wordKey(text));
};

const fieldOf = vocabulary(TITLES);
const LONGEST_TITLE = 80;

// Whole titles only: "Cost price" must never pass for the price.
const readTitle = (cell, index) => {
  const title = String(cell).trim();
  if (title.length > LONGEST_TITLE) return { index, title };
  const { rest, currency } = splitCurrency(title.replace(/[(),_]/g, ' '));
  const { rest: counted, unit } = splitUnit(rest);
  if (fieldOf(counted) === 'qty') return { index, title, unit, field: 'qty' };
  return { index, title, currency, field: fieldOf(rest) };
};

/** Reads a row as column titles: `[{ index, title, field?, currency?, unit? }]`. */
export const readTitles = cells => cells.map(readTitle).filter(column => column.title !== '');

/** Whether these titles name the two columns that every catalogue needs. */
export const hasNeededTitles = columns =>
  ['name', 'salePrice'].every(field => columns.some(column => column.field === field));
