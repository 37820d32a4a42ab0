import { isoTime } from '../database/sql';

/** A ShoppingEdit, from `shopping_items`. */
export const EDIT_COLUMNS =
  'id, name, quantity, unit, checked, own, removed, covers, stamp';

/** A Menu, from `menus m`. One statement sees all of a save or none of it. */
export const MENU_COLUMNS = `
  m.id, m.title, m.people, m.budget_amount::float8 AS "budgetAmount", m.currency,
  m.days, m.meal_types AS "mealTypes", m.prefer_mine AS "preferMine", m.note,
  m.estimated_total::float8 AS "estimatedTotal", m.stamps,
  ${isoTime('m.created_at')} AS "createdAt", ${isoTime('m.updated_at')} AS "updatedAt",
  to_json(ARRAY(SELECT item FROM (
    SELECT day, meal, title, est_cost AS "estCost", recipe_id AS "recipeId", recipe, locked
    FROM menu_items WHERE menu_id = m.id
    ORDER BY day, array_position(m.meal_types, meal)) item)) AS items,
  to_json(ARRAY(SELECT edit FROM (
    SELECT ${EDIT_COLUMNS} FROM shopping_items WHERE menu_id = m.id
    ORDER BY id) edit)) AS "shoppingEdits"`;
