<resources>
  <string name="page_work">Travail</string>
  <string name="page_personal">Personnel</string>
  <string name="page_both">Les deux</string>
  <string name="page_share">Partager</string>
  <string name="profile_code_description">Code QR : %1$s</string>
  <string name="share_code_description">Code QR pour télécharger Sidecard</string>
  <string name="enlarge_hint">Appuyez pour agrandir</string>
  <string name="enlarge_action">Afficher en plein écran</string>
  <string name="close_action">Fermer</string>
  <string name="setup_title">À configurer sur votre téléphone</string>
  <string name="erase_action">Effacer les codes</string>
  <string name="erase_title">Effacer les codes ?</string>
  <string name="erase_message">Votre téléphone conserve ses codes.</string>
  <string name="erase_error">Impossible d’effacer les codes. Réessayez.</string>
  <string name="erase_confirm">Effacer</string>
  <string name="erase_cancel">Annuler</string>
</resources>
