interface DemoHousehold {
  label: string;
  duesCents: number;
  /** The first owner has the account, if the household is on the app. */
  ownerNames: string[];
  isOnApp: boolean;
}

const OWNER_NAMES_BY_LABEL: Record<string, string[]> = {
  '1A': ['Grace Kim'],
  '1B': ['Luis Peña'],
  '1C': ['Harriet Lowell'],
  '1D': ['Omar Haddad', 'Lena Haddad'],
  '2A': ['Mai Nguyễn'],
  '2B': ['Sam Okafor'],
  '2C': ['Ruth Abrams'],
  '2D': ['Victor Castellano'],
  '3A': ['Joan Whitfield', 'Carl Whitfield'],
  '3B': ['Imani Brooks'],
  '3C': ['Peter Lindqvist'],
  '3D': ['Yuki Tanaka'],
  '4A': ['Frank Dombrowski'],
  '4B': ['Dana Reyes', 'Marco Reyes'],
  '4C': ['Alice Thornton'],
  '4D': ['Hassan Karimi'],
  '5A': ["Colleen O'Rourke"],
  '5B': ['Andre Baptiste'],
  '5C': ['Wei Zhang', 'Lily Zhang'],
  '5D': ['Norma Gutiérrez'],
  '6A': ['Ben Feldman'],
  '6B': ['Tessa Morgan'],
  '6C': ['Łucja Dvořák'],
  '6D': ['Earl Simmons'],
  '7A': ['Tom Ortiz', 'Ana Ortiz'],
  '7B': ['Nadia Petrova'],
  '7C': ['Curtis Hale'],
  '7D': ['Meera Shah'],
  '8A': ['Doris Vance'],
  '8B': ['Jamal Whitaker'],
  '8C': ['Sofia Marchetti'],
  '8D': ['Glen Ashby', 'Paula Ashby'],
  '9A': ['Kwame Mensah'],
  '9B': ['Irene Kowalski'],
  '9C': ['Theo Papadakis'],
  '9D': ['Walter Boyd'],
  '12A': ['Rosa Delgado'],
  '12B': ['Neil Armitage'],
  '12C': ['Priya Nair'],
};

const LABELS_NOT_ON_APP = ['1C', '2C', '4A', '6D', '8A', '9B', '9D'];

export const DEMO_HOUSEHOLDS: DemoHousehold[] = Object.entries(OWNER_NAMES_BY_LABEL).map(
  ([label, ownerNames]) => ({
    label,
    duesCents: label.endsWith('D') ? 17500 : 20000,
    ownerNames,
    isOnApp: !LABELS_NOT_ON_APP.includes(label),
  }),
);
