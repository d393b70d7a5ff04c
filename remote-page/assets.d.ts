declare module 'lucide-static/icons/*.svg' {
  const markup: string;
  export default markup;
}
