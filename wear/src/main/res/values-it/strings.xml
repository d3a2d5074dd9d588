<resources>
  <string name="page_work">Lavoro</string>
  <string name="page_personal">Personale</string>
  <string name="page_both">Entrambi</string>
  <string name="page_share">Condividi</string>
  <string name="profile_code_description">Codice QR: %1$s</string>
  <string name="share_code_description">Codice QR per scaricare Sidecard</string>
  <string name="enlarge_hint">Tocca per ingrandire</string>
  <string name="enlarge_action">Mostra a schermo intero</string>
  <string name="close_action">Chiudi</string>
  <string name="setup_title">Configura sullo smartphone</string>
  <string name="erase_action">Cancella i codici</string>
  <string name="erase_title">Cancellare i codici?</string>
  <string name="erase_message">Lo smartphone conserva i suoi codici.</string>
  <string name="erase_error">Impossibile cancellare i codici. Riprova.</string>
  <string name="erase_confirm">Cancella</string>
  <string name="erase_cancel">Annulla</string>
</resources>
