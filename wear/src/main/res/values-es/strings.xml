<resources>
  <string name="page_work">Trabajo</string>
  <string name="page_personal">Personal</string>
  <string name="page_both">Ambos</string>
  <string name="page_share">Compartir</string>
  <string name="profile_code_description">Código QR: %1$s</string>
  <string name="share_code_description">Código QR para descargar Sidecard</string>
  <string name="enlarge_hint">Toca para ampliar</string>
  <string name="enlarge_action">Ver en pantalla completa</string>
  <string name="close_action">Cerrar</string>
  <string name="setup_title">Configura la app en tu teléfono</string>
  <string name="erase_action">Borrar códigos</string>
  <string name="erase_title">¿Borrar los códigos?</string>
  <string name="erase_message">Tu teléfono conserva sus códigos.</string>
  <string name="erase_error">No se han podido borrar los códigos. Inténtalo de nuevo.</string>
  <string name="erase_confirm">Borrar</string>
  <string name="erase_cancel">Cancelar</string>
</resources>
