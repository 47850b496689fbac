export const AskAbout = (_props: {
  kind: 'transaction';
  id: string;
  title: string;
  subtitle: string;
}) => null;
