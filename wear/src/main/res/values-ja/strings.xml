<resources>
  <string name="page_work">仕事</string>
  <string name="page_personal">個人</string>
  <string name="page_both">両方</string>
  <string name="page_share">共有</string>
  <string name="profile_code_description">QR コード: %1$s</string>
  <string name="share_code_description">Sidecard を入手するための QR コード</string>
  <string name="enlarge_hint">タップして拡大</string>
  <string name="enlarge_action">全画面で表示</string>
  <string name="close_action">閉じる</string>
  <string name="setup_title">スマートフォンで設定してください</string>
  <string name="erase_action">コードを消去</string>
  <string name="erase_title">コードを消去しますか？</string>
  <string name="erase_message">スマートフォンのコードは残ります。</string>
  <string name="erase_error">コードを消去できませんでした。もう一度お試しください。</string>
  <string name="erase_confirm">消去</string>
  <string name="erase_cancel">キャンセル</string>
</resources>
