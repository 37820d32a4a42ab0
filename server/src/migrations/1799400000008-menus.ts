import { SqlMigration } from './sql-migration';

const ownersAlone = (table: string) => `
  ALTER TABLE ${table} ENABLE ROW LEVEL SECURITY;
  CREATE POLICY own ON ${table} USING (owner_id = (SELECT current_user_id()));
`;

export class Menus1799400000008 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE menus (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
      title text NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
      people integer NOT NULL CHECK (people BETWEEN 1 AND 20),
      budget_amount numeric(15, 3) NOT NULL CHECK (budget_amount > 0),
      currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
      days integer NOT NULL CHECK (days BETWEEN 1 AND 7),
      meal_types text[] NOT NULL CHECK (meal_types <@ '{lunch, dinner}'),
      prefer_mine boolean NOT NULL DEFAULT false,
      note text,
      estimated_total numeric(15, 3) NOT NULL DEFAULT 0,
      stamps jsonb NOT NULL DEFAULT '{}',
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      updated_at timestamptz(3) NOT NULL DEFAULT now(),
      UNIQUE (id, owner_id)
    );
    CREATE INDEX menus_newest ON menus (owner_id, created_at DESC, id DESC);
    CREATE TRIGGER sync AFTER INSERT OR UPDATE OR DELETE ON menus
      FOR EACH ROW EXECUTE FUNCTION sync_row('menu');
    ${ownersAlone('menus')}

    CREATE TABLE menu_items (
      id uuid NOT NULL DEFAULT gen_random_uuid(),
      menu_id uuid NOT NULL,
      owner_id uuid NOT NULL,
      day integer NOT NULL CHECK (day BETWEEN 1 AND 7),
      meal text NOT NULL CHECK (meal IN ('lunch', 'dinner')),
      title text NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
      est_cost numeric(15, 3) CHECK (est_cost >= 0),
      locked boolean NOT NULL DEFAULT false,
      -- No foreign key: the meal has its own copy of the recipe, and outlives it.
      recipe_id uuid,
      -- Only ever read whole, which costs nothing as text.
      recipe json,
      PRIMARY KEY (menu_id, day, meal),
      FOREIGN KEY (menu_id, owner_id) REFERENCES menus (id, owner_id) ON DELETE CASCADE
    );
    ${ownersAlone('menu_items')}

    -- Only the lines that the cook added, ticked or removed. The rest follow from the meals.
    CREATE TABLE shopping_items (
      menu_id uuid NOT NULL,
      id uuid NOT NULL,
      owner_id uuid NOT NULL,
      name text NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
      quantity double precision CHECK (quantity > 0),
      unit text,
      checked boolean NOT NULL DEFAULT false,
      own boolean NOT NULL DEFAULT true,
      removed boolean NOT NULL DEFAULT false,
      covers jsonb NOT NULL DEFAULT '[]',
      stamp bigint NOT NULL DEFAULT 0,
      PRIMARY KEY (menu_id, id),
      FOREIGN KEY (menu_id, owner_id) REFERENCES menus (id, owner_id) ON DELETE CASCADE
    );
    ${ownersAlone('shopping_items')}
  `;
}
