// Class names need Metro to become styles, so under Jest they are only props.
