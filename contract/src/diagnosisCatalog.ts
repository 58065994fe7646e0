import { CASE_SYSTEMS, type CaseSystem } from './clinical';

export interface Diagnosis {
  name: string;
  bodySystem: CaseSystem;
  synonyms: string[];
  monographId: string | null;
}

type CatalogRow = [name: string, monographId: string | null, ...synonyms: string[]];

// The server counts reports under these names. To rename one, keep the old name as a synonym, since
// released apps still send it, and migrate signal_counts.
const ROWS_BY_SYSTEM: Record<CaseSystem, CatalogRow[]> = {
  respiratory: [
    [
      'Pneumonia (BRD)',
      'pneumonia-brd',
      'BRD',
      'Pneumonia',
      'Shipping fever',
      'Bovine respiratory disease',
      'Bronchopneumonia',
      'Calf pneumonia',
    ],
    ['IBR', 'ibr', 'Infectious bovine rhinotracheitis', 'Red nose', 'BoHV-1', 'BHV-1'],
    ['BRSV', 'brsv', 'Bovine respiratory syncytial virus', 'RSV'],
    ['Mycoplasma pneumonia', 'mycoplasma-bovis-pneumonia', 'Mycoplasma bovis pneumonia'],
    ['Calf diphtheria', 'calf-diphtheria', 'Necrotic laryngitis', 'Diphtheria'],
    ['Acute interstitial pneumonia', 'acute-interstitial-pneumonia', 'AIP', 'Fog fever'],
    ['Aspiration pneumonia', null, 'Inhalation pneumonia'],
    ['Sinusitis', null, 'Frontal sinusitis'],
  ],
  digestive: [
    [
      'Calf scours',
      'calf-scours',
      'Scours',
      'Calf diarrhea',
      'Calf diarrhoea',
      'Neonatal diarrhea',
    ],
    ['Left displaced abomasum', 'left-displaced-abomasum', 'LDA', 'Displaced abomasum', 'DA'],
    ['Right displaced abomasum', 'abomasal-volvulus', 'RDA'],
    ['Abomasal volvulus', 'abomasal-volvulus', 'Abomasal torsion', 'RVA'],
    ['Bloat', 'bloat', 'Ruminal tympany', 'Frothy bloat', 'Free-gas bloat'],
    ['Ruminal acidosis', 'ruminal-acidosis', 'Acidosis', 'Grain overload', 'SARA'],
    ['Hardware disease', 'hardware-disease', 'Traumatic reticuloperitonitis', 'TRP', 'Hardware'],
    [
      "Johne's disease",
      'johnes-disease',
      "Johne's",
      'Johnes',
      'Johnes disease',
      'Paratuberculosis',
    ],
    ['BVD', 'bvd', 'Bovine viral diarrhea', 'Bovine viral diarrhoea', 'BVDV', 'Mucosal disease'],
    ['Salmonellosis', 'salmonellosis', 'Salmonella'],
    ['Simple indigestion', null, 'Indigestion'],
    ['Abomasal ulcer', null],
    ['Winter dysentery', null],
    ['Hemorrhagic bowel syndrome', null, 'HBS', 'Jejunal hemorrhage syndrome'],
    ['Wooden tongue', null, 'Actinobacillosis'],
  ],
  reproductive: [
    ['Metritis', 'metritis', 'Puerperal metritis', 'Toxic metritis'],
    ['Retained placenta', 'retained-placenta', 'RP', 'RFM', 'Retained fetal membranes'],
    ['Endometritis', 'endometritis', 'Whites', 'Purulent vaginal discharge'],
    [
      'Cystic ovaries',
      'cystic-ovaries',
      'Cystic ovarian disease',
      'Follicular cyst',
      'Luteal cyst',
    ],
    ['Dystocia', 'dystocia', 'Difficult calving', 'Calving difficulty'],
    ['Uterine prolapse', 'uterine-prolapse', 'Prolapsed uterus'],
    ['Leptospirosis', 'leptospirosis', 'Lepto'],
    ['Abortion', null, 'Pregnancy loss'],
    ['Pyometra', null],
    ['Vaginal prolapse', null, 'Prolapsed vagina'],
    ['Uterine torsion', null, 'Twisted uterus'],
    ['Neosporosis', null, 'Neospora'],
    ['Trichomoniasis', null, 'Trich'],
  ],
  lameness: [
    ['Foot rot', 'foot-rot', 'Interdigital necrobacillosis', 'Interdigital phlegmon', 'Foul'],
    ['Digital dermatitis', 'digital-dermatitis', 'DD', 'Hairy heel warts', 'Mortellaro'],
    ['Sole ulcer', 'sole-ulcer', 'Rusterholz ulcer'],
    ['White line disease', 'white-line-disease', 'White line abscess', 'WLD'],
    ['Septic arthritis', 'septic-arthritis', 'Joint ill', 'Joint infection'],
    ['Laminitis', 'laminitis', 'Founder'],
    ['Toe abscess', null, 'Toe tip necrosis'],
    ['Interdigital hyperplasia', null, 'Corn'],
  ],
  mastitis: [
    ['Clinical mastitis', 'clinical-mastitis', 'Mastitis'],
    ['Coliform mastitis', 'coliform-mastitis', 'E. coli mastitis', 'Toxic mastitis'],
    ['Staph aureus mastitis', 'staph-aureus-mastitis', 'Staphylococcus aureus mastitis'],
    ['Subclinical mastitis', 'subclinical-mastitis', 'High cell count', 'High SCC'],
    ['Mycoplasma mastitis', 'mycoplasma-mastitis'],
    ['Udder edema', 'udder-edema', 'Udder oedema'],
    ['Summer mastitis', null],
    ['Teat injury', null, 'Teat laceration'],
  ],
  metabolic: [
    ['Ketosis', 'ketosis', 'Acetonemia', 'Acetonaemia', 'Hyperketonemia'],
    ['Milk fever', 'milk-fever', 'Hypocalcemia', 'Hypocalcaemia', 'Parturient paresis'],
    ['Grass tetany', 'grass-tetany', 'Hypomagnesemia', 'Hypomagnesaemia', 'Grass staggers'],
    ['Fatty liver', 'fatty-liver', 'Hepatic lipidosis', 'Fat cow syndrome'],
    ['Downer cow', 'downer-cow', 'Down cow', 'Downer cow syndrome'],
    ['Polioencephalomalacia', 'polioencephalomalacia', 'PEM', 'Polio', 'CCN'],
    ['Pregnancy toxemia', null, 'Pregnancy toxaemia'],
    ['White muscle disease', null, 'Selenium deficiency'],
  ],
  parasitic: [
    ['Coccidiosis', 'coccidiosis', 'Cocci', 'Eimeria'],
    ['Cryptosporidiosis', 'cryptosporidiosis', 'Crypto', 'Cryptosporidium'],
    ['Gastrointestinal worms', 'gastrointestinal-worms', 'Worms', 'PGE', 'Ostertagiosis'],
    ['Lungworm', 'lungworm', 'Husk', 'Parasitic bronchitis', 'Dictyocaulus'],
    ['Liver fluke', 'liver-fluke', 'Fluke', 'Fasciolosis'],
    ['Lice', 'lice-and-mange', 'Pediculosis'],
    ['Mange', 'lice-and-mange', 'Mites', 'Scabies'],
    ['Anaplasmosis', 'anaplasmosis', 'Anaplasma'],
    ['Babesiosis', null, 'Babesia'],
    ['Theileriosis', null, 'Theileria'],
  ],
  other: [
    ['Pinkeye', null, 'IBK', 'Infectious bovine keratoconjunctivitis', 'New Forest eye'],
    ['Navel ill', null, 'Omphalitis', 'Navel infection'],
    ['Blackleg', null, 'Clostridial myositis'],
    ['Listeriosis', null, 'Listeria', 'Circling disease'],
    ['Ringworm', null, 'Dermatophytosis'],
    ['Lumpy jaw', null, 'Actinomycosis'],
    ['Heat stress', null],
    ['Urolithiasis', null, 'Water belly', 'Urinary calculi'],
  ],
};

/** Returns the name under which a diagnosis of bodySystem outside the catalog is reported. */
export function getFallbackDiagnosisName(bodySystem: CaseSystem): string {
  return bodySystem === 'other' ? 'Other condition' : `Other ${bodySystem}`;
}

export const DIAGNOSES: readonly Diagnosis[] = CASE_SYSTEMS.flatMap((bodySystem) => {
  const fallbackRow: CatalogRow = [getFallbackDiagnosisName(bodySystem), null];
  return [...ROWS_BY_SYSTEM[bodySystem], fallbackRow].map(([name, monographId, ...synonyms]) => ({
    name,
    bodySystem,
    synonyms,
    monographId,
  }));
});
