<resources>
  <string name="page_work">工作</string>
  <string name="page_personal">个人</string>
  <string name="page_both">两者</string>
  <string name="page_share">分享</string>
  <string name="profile_code_description">二维码：%1$s</string>
  <string name="share_code_description">用于下载 Sidecard 的二维码</string>
  <string name="enlarge_hint">点按即可放大</string>
  <string name="enlarge_action">全屏显示</string>
  <string name="close_action">关闭</string>
  <string name="setup_title">请在手机上设置</string>
  <string name="erase_action">清除二维码</string>
  <string name="erase_title">要清除二维码吗？</string>
  <string name="erase_message">手机上的二维码会保留。</string>
  <string name="erase_error">无法清除二维码，请重试。</string>
  <string name="erase_confirm">清除</string>
  <string name="erase_cancel">取消</string>
</resources>
