export const LONG_NAME = 'Maria de los Ángeles Fernández-Villalobos y Santamaría de la Concepción';
export const LONG_TITLE = 'Combined Temple and Family History Coordination and Youth Conference Planning';
